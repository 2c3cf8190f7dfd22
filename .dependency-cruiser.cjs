/** From top to bottom. A layer imports only from the layers after it. */
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'utils',
  'locales',
  'constants',
];

const appLayerRules = APP_LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-no-higher-layer`,
  from: { path: `^${layer}/` },
  to: { path: `^(${APP_LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...appLayerRules,
  {
    name: 'no-circular-imports',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'product-imports-no-tooling',
    from: { pathNot: '^(dev|tests|e2e|server/(tests|benchmarks))/' },
    to: { path: '^(dev|tests|e2e|server/(tests|benchmarks))/' },
  },
  {
    name: 'app-imports-no-server-code',
    from: { pathNot: '^(server|dev|tests|e2e)/' },
    to: { path: '^server/' },
  },
  {
    name: 'server-imports-no-app-code',
    from: { path: '^server/' },
    to: { pathNot: '^server/', dependencyTypesNot: ['core'] },
  },
  {
    name: 'routes-call-only-services',
    from: { path: '^server/src/modules/.*[rR]outes\\.ts$' },
    to: { path: ['[rR]epository\\.ts$', '^server/src/db/'] },
  },
  {
    name: 'services-import-no-routes',
    from: { path: '^server/src/.*[sS]ervice\\.ts$' },
    to: { path: '[rR]outes\\.ts$' },
  },
  {
    name: 'repositories-import-no-services',
    from: { path: ['^server/src/.*[rR]epository\\.ts$', '^server/src/db/'] },
    to: { path: '^server/src/.*([sS]ervice|[rR]outes)\\.ts$' },
  },
  {
    name: 'domain-does-no-io',
    from: { path: '^server/src/domain/' },
    to: { pathNot: ['^server/src/domain/', 'node_modules/(luxon|decimal\\.js)/', '^crypto$'] },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
