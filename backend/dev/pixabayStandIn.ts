import cors from 'cors';
import express, {type RequestHandler} from 'express';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {type AddressInfo} from 'node:net';

import {drawJpeg, LONG_EDGES_PX, PICTURES} from './samplePictures';
import {sampleReply} from './sampleReply';

const API_KEY = 'stand-in-key';
const SLOW_REPLY_MS = 3_000;

type Hosts = {listenHost?: string; pictureHost: string};

function answerSearches(pictureHost: string): RequestHandler {
  return (request, response) => {
    const query = String(request.query.q ?? '');
    const origin = `http://${pictureHost}:${request.socket.localPort}`;

    function refuse(status: number, text: string) {
      response.status(status).type('text').send(text);
    }

    if (request.query.key !== API_KEY) {
      refuse(400, '[ERROR 400] Invalid or missing API key');
      return;
    }

    switch (query) {
      case 'no results':
        response.json({total: 0, totalHits: 0, hits: []});
        break;
      case 'error 429':
        refuse(429, 'API rate limit exceeded');
        break;
      case 'error 500':
        refuse(500, 'Internal Server Error');
        break;
      case 'not json':
        response.send('<h1>Down for maintenance</h1>');
        break;
      case 'missing fields':
        response.json({total: 1, totalHits: 1, hits: [{id: 1}]});
        break;
      case 'slow reply':
        setTimeout(
          () => response.json(sampleReply(query, origin)),
          SLOW_REPLY_MS,
        ).unref();
        break;
      case 'half reply':
        response.type('json').write('{"hits": [');
        break;
      case 'no reply':
        break;
      default:
        response.json(sampleReply(query, origin));
    }
  };
}

const sendPicture: RequestHandler = async (request, response) => {
  const picture = PICTURES.find(({id}) => id === Number(request.params.id));
  const longEdge = Number(request.params.longEdge);
  if (!picture || !Object.values(LONG_EDGES_PX).includes(longEdge)) {
    response.sendStatus(404);
    return;
  }
  response.type('jpeg').send(await drawJpeg(picture, longEdge));
};

/** Answers as Pixabay does, on a free port. `env` points a backend at it. */
export async function startStandIn({listenHost, pictureHost}: Hosts) {
  const routes = express()
    .get('/api/', answerSearches(pictureHost))
    .get('/get/:token/:id/:longEdge.jpg', cors(), sendPicture);
  const server = createServer(routes).listen(0, listenHost);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;

  return {
    server,
    env: {
      PIXABAY_API_KEY: API_KEY,
      PIXABAY_API_URL: `http://${listenHost ?? '127.0.0.1'}:${port}/api/`,
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
