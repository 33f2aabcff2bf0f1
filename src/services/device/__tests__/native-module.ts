const core = require('expo-modules-core');

const fakes = {};
const { requireNativeModule } = core;
core.requireNativeModule = (name) => fakes[name] ?? requireNativeModule(name);

/** Expo's own JavaScript runs above the fake, provided that it is loaded after this call. */
export const fakeNativeModule = (name, members) =>
  (fakes[name] = Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members));
