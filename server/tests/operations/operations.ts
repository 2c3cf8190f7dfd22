import openApiDocument from '../../openapi.json' with { type: 'json' };

/** Every HTTP operation. tests/live covers access to the WebSocket. */
export const operations = Object.entries(openApiDocument.paths)
  .flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
  )
  .filter(({ path }) => path !== '/live');

export function callOperation(client, { method, path }, { params, query, body }) {
  const url = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client[method](`${url}?${new URLSearchParams(query)}`, body);
}

function listSchemaPaths(schema, parentPath) {
  const { properties = {}, items } = schema.$ref
    ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
  const children = Object.entries(items ? { 0: items } : properties);
  return [
    parentPath,
    ...children.flatMap(([key, child]) => listSchemaPaths(child, [...parentPath, key])),
  ];
}

/** Returns the path of each input of the operation, such as `['body', 'lines', '0', 'unit']`. */
export function listInputPaths({ parameters = [], requestBody }) {
  return [
    ...parameters.map((parameter) => [
      parameter.in === 'path' ? 'params' : 'query',
      parameter.name,
    ]),
    ...(requestBody
      ? listSchemaPaths(requestBody.content['application/json'].schema, ['body'])
      : []),
  ];
}
