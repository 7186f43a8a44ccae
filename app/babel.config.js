module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest then transforms only the modules that a test executes, with the plugins of a phone build.
    test: {
      presets: [
        [
          'babel-preset-expo',
          { lazyImports: () => true, unstable_transformProfile: 'hermes-stable' },
        ],
      ],
    },
  },
};
