const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

let compiledModule;

/** Compiles the Tailwind entry as NativeWind's Metro plugin does, once per Jest worker. */
function compileStyles(cssPath) {
  if (compiledModule) return compiledModule;
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', cssPath],
    { env: { ...process.env, NATIVEWIND_OS: 'native' }, stdio: 'pipe' }
  );
  const styles = JSON.stringify(cssToReactNativeRuntime(css));
  compiledModule = `require('nativewind').StyleSheet.registerCompiled(${styles});`;
  return compiledModule;
}

module.exports = {
  process: (_source, cssPath) => ({ code: compileStyles(cssPath) }),
  // The output depends on the class names in src/, not only on the CSS file.
  getCacheKey: (_source, cssPath) =>
    createHash('sha1').update(compileStyles(cssPath)).digest('hex'),
};
