import cors from 'cors';
import express from 'express';
import {networkInterfaces} from 'node:os';

import {localNetworkHost} from './localNetworkHost';
import {startStandIn} from './pixabayStandIn';
import {createApi} from '../app/api/createApi';
import {readConfig} from '../app/config';
import {refuseToStart, serve} from '../app/server';

// The browser preview is served from another port, so it needs CORS.
function serveWithCors(env: NodeJS.ProcessEnv) {
  const config = readConfig(env);
  return serve(express().use(cors(), createApi(config)), config);
}

async function serveWithStandIn(env: NodeJS.ProcessEnv) {
  const pictureHost = env.DEV_HOST || localNetworkHost(networkInterfaces());
  const standIn = await startStandIn({
    listenHost: env.LISTEN_HOST || undefined,
    pictureHost,
  });
  console.log(
    `Photo Search uses the stand-in, with pictures at ${pictureHost}`,
  );

  const server = await serveWithCors({...env, ...standIn.env});
  server.once('close', standIn.stop);
}

try {
  if (process.env.PIXABAY_API_KEY) {
    console.log('Photo Search uses Pixabay, since PIXABAY_API_KEY is set');
    await serveWithCors(process.env);
  } else {
    await serveWithStandIn(process.env);
  }
} catch (error) {
  refuseToStart(error);
}
