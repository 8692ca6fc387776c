import config from '../tailwind.config';

export default {...config, content: ['../{app,components,dev}/**/*.tsx']};
