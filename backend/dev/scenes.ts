export type Palette = Record<
  'sky' | 'grass' | 'wall' | 'wood' | 'main' | 'accent',
  string
>;

/** SVG shapes. A subject fits from -50 to 50 both ways and stands at y = 32. */
type Drawing = (palette: Palette) => string;

export type Scene = {name: string; backdrop: Drawing; subject: Drawing};

export const PALETTES: Palette[] = [
  {
    sky: '#a9dcf5',
    grass: '#7cc576',
    wall: '#cfeae4',
    wood: '#dcb184',
    main: '#e5533d',
    accent: '#2f7fc1',
  },
  {
    sky: '#ffd3ad',
    grass: '#a9bd62',
    wall: '#fbe3d2',
    wood: '#c08a60',
    main: '#4aa564',
    accent: '#e8648c',
  },
  {
    sky: '#c9c6f2',
    grass: '#5fb29a',
    wall: '#c3d3f0',
    wood: '#ecd7b4',
    main: '#f6b826',
    accent: '#7457b8',
  },
];

const outdoors: Drawing = ({sky, grass}) => `
  <path d="M-99-99H99V99H-99z" fill="${sky}"/>
  <circle cx="36" cy="-34" r="9" fill="#fff3b8"/>
  <path d="M-46-33h18M-40-37h7M54-16h18M60-20h7" stroke="#fff" stroke-width="7"/>
  <ellipse cx="-55" cy="30" rx="70" ry="26" fill="${grass}" opacity=".55"/>
  <ellipse cx="60" cy="32" rx="64" ry="24" fill="${grass}" opacity=".7"/>
  <path d="M-99 22H99V99H-99z" fill="${grass}"/>`;

const indoors: Drawing = ({wall, wood}) => `
  <path d="M-99-99H99V99H-99z" fill="${wall}"/>
  <path d="M28-42h14v16H28zM44-42h14v16H44zM28-24h14v16H28zM44-24h14v16H44z" fill="#fff" opacity=".55"/>
  <path d="M-99 20H99V99H-99z" fill="${wood}"/>
  <ellipse cy="32" rx="32" ry="3.5" opacity=".12"/>`;

export const SCENES: Scene[] = [
  {
    name: 'toothbrush',
    backdrop: indoors,
    subject: ({main, accent}) => `
      <g transform="rotate(12)">
        <path d="M-9-36h8M-9-32.5h8M-9-29h8M-9-25.5h8" stroke="#fff" stroke-width="2.8"/>
        <path d="M1-37v60" stroke="${main}" stroke-width="5.5"/>
      </g>
      <path d="M-17-2h34l-4 34h-26z" fill="${accent}"/>
      <path d="M-9 11H9M-8 19H8" stroke="#fff" stroke-width="3" opacity=".6"/>`,
  },
  {
    name: 'apple',
    backdrop: indoors,
    subject: ({main}) => `
      <path d="M0-12q0-10-4-16" fill="none" stroke="#6b4429" stroke-width="3"/>
      <path d="M0-20q4-14 18-11-3 13-18 11" fill="#2f7d46"/>
      <path d="M0-13C38-28 34 40 0 31-34 40-38-28 0-13" fill="${main}"/>
      <path d="M-19 4q0-8 6-10" fill="none" stroke="#fff" stroke-width="3" opacity=".6"/>`,
  },
  {
    name: 'bed',
    backdrop: indoors,
    subject: ({main, accent}) => `
      <path d="M-36 8h72v14h-72z" fill="#fff"/>
      <rect x="-33" y="-3" width="20" height="11" rx="5" fill="${accent}"/>
      <rect x="-14" y="1" width="51" height="21" rx="6" fill="${main}"/>
      <path d="M-37-16v47M37 0v31M-37 23h74" stroke="#7a5033" stroke-width="5"/>`,
  },
  {
    name: 'shoe',
    backdrop: indoors,
    subject: ({main, accent}) => `
      <path d="M-34-10q12 8 22-4Q2 6 22 9q14 3 14 16h-70z" fill="${main}"/>
      <path d="M-6-4l-6 5M1 2l-6 5M9 7l-5 5" stroke="#fff" stroke-width="2.5"/>
      <circle cx="-22" cy="11" r="5" fill="${accent}"/>
      <path d="M-32 28h66" stroke="#fff" stroke-width="8"/>`,
  },
  {
    name: 'book',
    backdrop: indoors,
    subject: ({main, accent}) => `
      <rect x="-38" y="-14" width="76" height="46" rx="3" fill="${accent}"/>
      <path d="M-1-13q-14-9-33-5v44q19-4 33 3zM1-13q14-9 33-5v44q-19-4-33 3z" fill="#fff"/>
      <circle cx="-17" cy="4" r="9" fill="${main}"/>
      <path d="M9-6h18M9 3h18M9 12h12" stroke="#b8bfcc" stroke-width="2.5"/>`,
  },
  {
    name: 'ball',
    backdrop: outdoors,
    subject: ({main, accent}) => `
      <circle cy="4" r="28" fill="${main}"/>
      <g transform="rotate(25 0 4)">
        <ellipse cy="4" rx="18" ry="28" fill="#fff"/>
        <ellipse cy="4" rx="7" ry="28" fill="${accent}"/>
      </g>`,
  },
  {
    name: 'house',
    backdrop: outdoors,
    subject: ({main, accent}) => `
      <path d="M-26-6h52v38h-52z" fill="#fffaf0"/>
      <path d="M-34-4L0-32 34-4z" fill="${main}"/>
      <path d="M-17 32V14a7 7 0 0 1 14 0v18z" fill="${accent}"/>
      <path d="M5 6h14v13H5z" fill="#a9dcf5"/>`,
  },
  {
    name: 'bus',
    backdrop: outdoors,
    subject: ({main}) => `
      <path d="M-99 26H99v14H-99z" fill="#8b919c"/>
      <rect x="-39" y="-14" width="78" height="39" rx="8" fill="${main}"/>
      <path d="M-32-7h13V6h-13zM-15-7h13V6h-13zM2-7h13V6H2zM20-7h12v22H20z" fill="#eef9ff"/>
      <g fill="#d9dde3" stroke="#343a46" stroke-width="5">
        <circle cx="-22" cy="26" r="5"/><circle cx="20" cy="26" r="5"/>
      </g>`,
  },
  {
    name: 'park',
    backdrop: outdoors,
    subject: ({main, accent}) => `
      <path d="M-8-24v40M8-24v40" stroke="#4d5563" stroke-width="1.5"/>
      <path d="M-38 32l10-56 9 56M38 32L28-24l-9 56M-28-24h56" fill="none" stroke="${accent}" stroke-width="4"/>
      <path d="M-10 16h20" stroke="${main}" stroke-width="5"/>`,
  },
  {
    name: 'boat',
    backdrop: outdoors,
    subject: ({main, accent}) => `
      <path d="M-99 20H99V99H-99z" fill="#55aedb"/>
      <path d="M-1-36v51h-27z" fill="#fff"/>
      <path d="M2-28v43h24z" fill="${accent}"/>
      <path d="M-33 18h66L22 32h-44z" fill="${main}"/>
      <path d="M-46 38h14M-8 42h18M34 36h12" stroke="#fff" stroke-width="2" opacity=".6"/>`,
  },
];
