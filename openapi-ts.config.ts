import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // Every call names its client, which is bound to one user's token.
    { name: '@hey-api/sdk', client: false },
    {
      // Validates records that are read back from device storage.
      name: 'valibot',
      requests: false,
      responses: false,
      // Types only: an unsent edit that exceeds a server limit is not damaged.
      '~resolvers': {
        number: (context) => context.nodes.base(context),
        string: (context) =>
          context.nodes.const(context) ?? context.nodes.base(context),
      },
    },
  ],
});
