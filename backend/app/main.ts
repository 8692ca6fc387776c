import {createApi} from './api/createApi';
import {readConfig} from './config';
import {refuseToStart, serve} from './server';

try {
  const config = readConfig(process.env);
  await serve(createApi(config), config);
} catch (error) {
  refuseToStart(error);
}
