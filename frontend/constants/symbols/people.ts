import type {SymbolEntries} from '@/types/symbol';

export const PEOPLE: SymbolEntries = {
  mom: {en: 'Mom', es: 'Mamá', also: 'mommy, mum, mummy, mother, madre, mami'},
  dad: {en: 'Dad', es: 'Papá', also: 'daddy, father, padre, papi'},
  grandma: {
    en: 'Grandma',
    es: 'Abuela',
    also: 'grandmother, granny, nana, abuelita',
  },
  grandpa: {
    en: 'Grandpa',
    es: 'Abuelo',
    also: 'grandfather, granddad, abuelito',
  },
  sister: {en: 'Sister', es: 'Hermana', also: 'girl, cousin, niña, prima'},
  brother: {en: 'Brother', es: 'Hermano', also: 'boy, cousin, niño, primo'},
  baby: {en: 'Baby', es: 'Bebé', also: 'infant, nene, guagua'},
  family: {en: 'Family', es: 'Familia', also: 'parents, padres'},
  friends: {
    en: 'Friends',
    es: 'Amigos',
    also: 'playdate, classmates, together, amigas, compañeros, juntos',
  },
  teacher: {
    en: 'Teacher',
    es: 'Docente',
    also: 'aide, tutor, maestra, maestro, profesora, profesor, seño',
  },
  babysitter: {
    en: 'Babysitter',
    es: 'Niñera',
    also: 'nanny, sitter, caregiver, carer, aunt, cuidadora, nana, tía',
  },
  'police-officer': {
    en: 'Police officer',
    es: 'Policía',
    also: 'cop, agente, carabinero',
  },
  firefighter: {en: 'Firefighter', es: 'Bombero', also: 'fireman, bombera'},
};
