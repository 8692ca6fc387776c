import resolveConfig from 'tailwindcss/resolveConfig';

// With a color named "hairline", `border-hairline` would box a row on phones.
it('names no color as NativeWind names a width or a size on phones', () => {
  jest.replaceProperty(process, 'env', {...process.env, NATIVEWIND_OS: 'ios'});

  const {theme} = resolveConfig(
    jest.requireActual('@/tailwind.config').default,
  );

  const sizes = Object.keys({...theme.borderWidth, ...theme.fontSize});
  expect(sizes).toContain('hairline');
  expect(sizes.filter(name => name in theme.colors)).toEqual([]);
});
