import type {SymbolEntries} from '@/types/symbol';

export const HEALTH: SymbolEntries = {
  doctor: {
    en: 'Doctor',
    es: 'Ir al médico',
    also: 'pediatrician, gp, checkup, appointment, doctora, pediatra, consulta, cita',
  },
  nurse: {en: 'Nurse', es: 'Enfermera', also: 'enfermero, enfermería'},
  dentist: {
    en: 'Dentist',
    es: 'Ir al dentista',
    also: 'tooth, teeth, odontólogo, dientes, muela',
  },
  hospital: {
    en: 'Hospital',
    es: 'Hospital',
    also: 'clinic, emergency, clínica, urgencias',
  },
  weigh: {
    en: 'Step on the scale',
    es: 'Pesarse',
    also: 'weigh, weight, báscula, balanza, peso',
  },
  stethoscope: {
    en: 'Listen to my heart',
    es: 'Escuchar el corazón',
    also: 'stethoscope, checkup, estetoscopio, revisión',
  },
  'open-mouth': {
    en: 'Open mouth',
    es: 'Abrir la boca',
    also: 'say ah, throat, tongue, garganta, lengua',
  },
  temperature: {
    en: 'Take temperature',
    es: 'Tomar la temperatura',
    also: 'thermometer, fever, termómetro, fiebre, calentura',
  },
  medicine: {
    en: 'Take medicine',
    es: 'Tomar la medicina',
    also: 'medication, meds, syrup, medicamento, remedio, jarabe',
  },
  pill: {
    en: 'Take a pill',
    es: 'Tomar la pastilla',
    also: 'vitamins, medicine, meds, vitaminas, píldora, medicina',
  },
  shot: {
    en: 'Get a shot',
    es: 'Vacunarse',
    also: 'vaccine, injection, jab, needle, vacuna, inyección',
  },
  bandage: {
    en: 'Put on a bandage',
    es: 'Ponerse una curita',
    also: 'band-aid, bandaid, plaster, venda, tirita',
  },
  'eye-exam': {
    en: 'Eye check',
    es: 'Revisar los ojos',
    also: 'exam, drops, optician, vista, oculista, gotas',
  },
  'hearing-aid': {
    en: 'Hearing aid',
    es: 'Aparato auditivo',
    also: 'audiologist, ear, audífono, oído',
  },
  'x-ray': {en: 'X-ray', es: 'Radiografía', also: 'xray, scan, rayos x, placa'},
  mask: {
    en: 'Wear a mask',
    es: 'Ponerse la mascarilla',
    also: 'cubrebocas, tapabocas, barbijo',
  },
  'blow-nose': {
    en: 'Blow nose',
    es: 'Sonarse la nariz',
    also: 'tissue, sneeze, pañuelo, mocos, estornudar',
  },
  sunscreen: {
    en: 'Sunscreen',
    es: 'Protector solar',
    also: 'sunblock, sun cream, bloqueador',
  },
  haircut: {
    en: 'Haircut',
    es: 'Cortarse el pelo',
    also: 'cut hair, barber, hairdresser, salon, corte, cabello, peluquería, barbería',
  },
  cape: {
    en: 'Put on the cape',
    es: 'Ponerse la capa',
    also: 'haircut, gown, barber, peluquería, bata',
  },
  'spray-hair': {
    en: 'Spray hair',
    es: 'Mojar el pelo',
    also: 'wet, haircut, rociar, atomizador, cabello',
  },
  mirror: {
    en: 'Look in the mirror',
    es: 'Mirarse al espejo',
    also: 'reflection, verse',
  },
};
