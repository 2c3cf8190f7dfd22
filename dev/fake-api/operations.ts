import openApiDocument from '../../server/openapi.json' with { type: 'json' };

type Method = 'get' | 'post' | 'patch' | 'delete';

interface OperationObject {
  operationId: string;
  security: object[];
  responses: object;
}

export interface Operation {
  operationId: string;
  method: Method;
  /** Express syntax. */
  path: string;
  successStatus: number;
  needsAccessToken: boolean;
}

const paths: Record<string, Record<string, OperationObject>> = openApiDocument.paths;

export const operations = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map<Operation>(([method, { operationId, security, responses }]) => ({
    operationId,
    method: method as Method,
    path: path.replace(/{(\w+)}/g, ':$1'),
    successStatus: Number(Object.keys(responses)[0]),
    needsAccessToken: security.some((requirement) => 'accessToken' in requirement),
  })),
);
