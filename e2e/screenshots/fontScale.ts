import type { BrowserContext } from '@playwright/test';
import type { TextProps, TextStyle } from 'react-native';

// react-native-web fixes `fontScale` at 1 and ignores `maxFontSizeMultiplier` and
// `allowFontScaling`. This module patches the served bundle to apply all three as a phone does.

/** Runs in the page, so it must reference nothing outside its own body. */
function getScaledStyle(props: TextProps, fontScale: number): TextStyle[] {
  const styles = [props.style as unknown].flat(Infinity) as TextStyle[];
  const { fontSize, lineHeight }: TextStyle = Object.assign({}, ...styles);
  const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  const scale = Math.min(fontScale, maxScale || Infinity);
  return [
    // Yoga's defaults for text, which differ from those of CSS.
    { flexShrink: 0, minWidth: 0, maxWidth: '100%' },
    ...styles,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

function replaceRequired(source: string, pattern: RegExp, replacement: string): string {
  if (!pattern.test(source)) throw new Error(`The preview bundle has no match for ${pattern}`);
  return source.replace(pattern, replacement);
}

export async function emulateFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  const scaledStyle = `$1globalThis.getScaledStyle(props, ${fontScale})`;
  const patches: [RegExp, string][] = [
    [/fontScale: 1,/g, `fontScale: ${fontScale},`],
    [/(styles\.textMultiLine, )props\.style/, scaledStyle],
    [/(styles\.placeholder, )props\.style/, scaledStyle],
  ];
  await context.addInitScript(`globalThis.getScaledStyle = ${getScaledStyle.toString()}`);
  await context.route('**/dev/index.bundle*', async (route) => {
    const response = await route.fetch();
    const body = patches.reduce(
      (source, [pattern, replacement]) => replaceRequired(source, pattern, replacement),
      await response.text(),
    );
    await route.fulfill({ response, body });
  });
}
