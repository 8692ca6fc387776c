import type {SymbolEntries} from '@/types/symbol';

export const THERAPY: SymbolEntries = {
  'speech-therapy': {
    en: 'Speech therapy',
    es: 'Terapia de lenguaje',
    also: 'slp, slt, therapist, habla, fonoaudiología, logopedia, terapeuta',
  },
  'occupational-therapy': {
    en: 'Occupational therapy',
    es: 'Terapia ocupacional',
    also: 'ot, therapist, fine motor, motricidad fina, terapeuta',
  },
  'physical-therapy': {
    en: 'Physical therapy',
    es: 'Terapia física',
    also: 'pt, physiotherapy, therapist, gross motor, fisioterapia, kinesiología, terapeuta',
  },
  'play-therapy': {
    en: 'Play therapy',
    es: 'Terapia de juego',
    also: 'aba, floortime, session, therapist, sesión, terapeuta',
  },
  talker: {
    en: 'Use my talker',
    es: 'Usar mi comunicador',
    also: 'aac, pecs, device, communication board, caa, pictogramas, tablero',
  },
  'deep-breath': {
    en: 'Deep breath',
    es: 'Respirar hondo',
    also: 'breathe, breathing, calm down, respiración, profundo, calmarse',
  },
  'count-to-five': {
    en: 'Count to five',
    es: 'Contar hasta cinco',
    also: '5, fingers, calm down, dedos, calmarse',
  },
  'calm-corner': {
    en: 'Calm corner',
    es: 'Rincón de la calma',
    also: 'quiet space, tent, calm down, sensory, carpa, casita, sensorial',
  },
  headphones: {
    en: 'Headphones',
    es: 'Audífonos',
    also: 'ear defenders, noise, sensory, auriculares, orejeras, ruido, sensorial',
  },
  blanket: {
    en: 'Wrap in a blanket',
    es: 'Envolverse en la manta',
    also: 'weighted, deep pressure, sensory, cobija, frazada, sensorial',
  },
  fidget: {
    en: 'Fidget toy',
    es: 'Juguete sensorial',
    also: 'pop it, sensory, antiestrés',
  },
  hug: {en: 'Hug', es: 'Abrazo', also: 'cuddle, squeeze, abrazar, apapacho'},
  massage: {
    en: 'Massage',
    es: 'Masaje',
    also: 'pressure, sensory, presión, sensorial',
  },
  yoga: {
    en: 'Yoga',
    es: 'Yoga',
    also: 'stretch, meditate, relax, estirarse, meditar, relajarse',
  },
  beads: {
    en: 'String beads',
    es: 'Ensartar cuentas',
    also: 'threading, lacing, fine motor, enhebrar, motricidad fina',
  },
  shapes: {
    en: 'Sort shapes',
    es: 'Clasificar figuras',
    also: 'matching, colors, formas, colores, emparejar',
  },
};
