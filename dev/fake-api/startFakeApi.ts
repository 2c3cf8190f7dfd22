import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import cors from 'cors';
import express, { type Request, type Response } from 'express';

import { ApiError } from '../../server/src/domain/apiError.ts';
import type { ErrorCode } from '../../server/src/domain/errorCodes.ts';
import { CsvFile } from '../../server/src/http/csvFile.ts';
import { buildProblem } from '../../server/src/http/problem.ts';
import { systemTimeSource, type TimeSource } from '../../server/src/timeSource.ts';

import type { FakeHandlers, FakeRequest } from './handler.ts';
import { fakeHandlers } from './handlers/index.ts';
import { attachLiveEndpoint, type LiveEndpoint } from './liveEndpoint.ts';
import { operations, type Operation } from './operations.ts';
import { createFakeState, type FakeState } from './state.ts';
import { resolveCaller } from './tokens.ts';

type Fault = ApiError['extensions'] & {
  delayMs?: number;
  errorCode?: ErrorCode;
  /** Closes the connection without a reply, before or after the request takes effect. */
  disconnect?: 'before' | 'after';
};

interface Exchange {
  operationId: string;
  params: unknown;
  query: unknown;
  body: unknown;
  status: number;
  reply: unknown;
}

interface FakeApi extends LiveEndpoint {
  url: string;
  state: FakeState;
  /** By operationId. `PUT` and `DELETE /fake/faults/:operationId` change it over HTTP. */
  faults: Map<string, Fault>;
  /** This instance's copy, in which a test can replace a handler. */
  handlers: FakeHandlers;
  exchanges: Exchange[];
  stop(): Promise<void>;
}

interface FakeApiOptions {
  host?: string;
  port?: number;
  timeSource?: TimeSource;
}

/** Serves the operations of server/openapi.json from memory. */
export async function startFakeApi({
  host = '127.0.0.1',
  port = 0,
  timeSource = systemTimeSource,
}: FakeApiOptions): Promise<FakeApi> {
  const app = express().use(cors(), express.json({ limit: '1mb' }));
  const server = createServer(app);
  const { publishEvent, closeSockets } = attachLiveEndpoint(server);
  const state = createFakeState(timeSource.getCurrentTime());
  const faults = new Map<string, Fault>();
  const handlers = { ...fakeHandlers };
  const exchanges: Exchange[] = [];

  function runHandler(
    operation: Operation,
    request: FakeRequest,
    { errorCode, errors, details }: Fault,
  ): Pick<Exchange, 'status' | 'reply'> {
    try {
      if (errorCode) throw new ApiError(errorCode, 'Injected fault', { errors, details });
      if (operation.needsAccessToken) request.getCaller();
      const handleRequest = handlers[operation.operationId];
      if (!handleRequest)
        throw new ApiError('NOT_FOUND', `Operation (${operation.operationId}) has no handler`);
      return { status: operation.successStatus, reply: handleRequest(request) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const problem = buildProblem(error);
      return { status: problem.status, reply: problem };
    }
  }

  async function serveOperation(
    operation: Operation,
    request: Request,
    response: Response,
  ): Promise<void> {
    const { operationId } = operation;
    const fault = faults.get(operationId) ?? {};
    if (fault.delayMs) await waitForDelay(fault.delayMs, undefined, { ref: false });
    if (fault.disconnect === 'before') return void response.destroy();

    const input = {
      params: request.params,
      query: { ...request.query },
      body: request.body as unknown,
    };
    const bearerToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const getCaller: FakeRequest['getCaller'] = () => resolveCaller(state, bearerToken);
    const now = timeSource.getCurrentTime();
    const result = runHandler(
      operation,
      { ...input, state, now, publishEvent, bearerToken, getCaller },
      fault,
    );
    exchanges.push({ operationId, ...input, ...result });

    if (fault.disconnect === 'after') response.destroy();
    else if (result.reply instanceof CsvFile) await result.reply.sendTo(response);
    else response.status(result.status).json(result.reply);
  }

  for (const operation of operations) {
    app[operation.method](operation.path, (request, response) =>
      serveOperation(operation, request, response),
    );
  }
  app
    .route('/fake/faults/:operationId')
    .put(({ params, body }, response) => {
      faults.set(params.operationId, body as Fault);
      response.sendStatus(204);
    })
    .delete(({ params }, response) => {
      faults.delete(params.operationId);
      response.sendStatus(204);
    });

  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    state,
    faults,
    handlers,
    exchanges,
    publishEvent,
    closeSockets,
    async stop() {
      closeSockets();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
