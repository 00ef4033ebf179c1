// Other screen tests ignore class names. This one compiles them for a phone, as Metro does.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'nativewind';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import PaletteScope from '../../components/kit/PaletteScope';
import PillButton from '../../components/kit/PillButton';
import PillField from '../../components/kit/PillField';
import { usePalette } from '../../providers/AppearanceProvider';
import { PALETTES } from '../../theme/palette';

jest.mock('../../providers/AppearanceProvider');

let compiled;

beforeAll(() => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  compiled = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  StyleSheet.registerCompiled(compiled);
});

test('no class that the app uses is one that phones cannot draw', () => {
  const unsupported = Object.entries(compiled.rules).filter(([, rule]) => rule.warnings?.length);
  // Tailwind also takes single words of the source, such as "filter", for classes.
  expect(unsupported.map(([name]) => name).filter((name) => name.includes('-'))).toEqual([]);
});

test('the kit takes its colours from the palette, and changes with it', () => {
  const kit = () => (
    <PaletteScope>
      <PillButton label="Save" />
      <PillField label="Name" />
    </PaletteScope>
  );
  usePalette.mockReturnValue(PALETTES.light);
  render(kit());

  for (const palette of [PALETTES.light, PALETTES.dark]) {
    usePalette.mockReturnValue(palette);
    screen.rerender(kit());

    expect(screen.getByRole('button')).toHaveStyle({
      backgroundColor: palette.brand,
      borderColor: palette.brand,
      minHeight: 44,
    });
    expect(screen.getByText('Save')).toHaveStyle({
      color: palette['on-brand'],
      fontFamily: 'Nunito_800ExtraBold',
      fontSize: 16,
      lineHeight: 22,
    });
    expect(screen.getByLabelText('Name')).toHaveStyle({ color: palette.ink, fontSize: 16 });
  }
});
