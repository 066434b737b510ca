// Preloaded into a production entry with `--import`. It prints the specifier of each import.
import { registerHooks } from 'node:module';

registerHooks({
  resolve(specifier, context, nextResolve) {
    console.log(specifier);
    return nextResolve(specifier, context);
  },
});
