import { createContext, useContext } from 'react';
import {
  AppRegistry,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
} from 'react-native';

const FontScaleContext = createContext(1);

function FontScaleProvider({ children }) {
  const { fontScale } = useWindowDimensions();
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

function scaleTextProps(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  if (fontScale === 1 || !allowFontScaling) {
    return props;
  }
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [style, scaledStyle] };
}

/**
 * Makes `controls.fontScale` act as a phone's text-size setting. react-native-web has no such
 * setting: it reports a `fontScale` of 1 and ignores the scaling props of Text and TextInput.
 */
export function emulateFontScale(controls) {
  let fontScale = 1;

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render(scaleTextProps(props, useContext(FontScaleContext)), ref);
    };
  }
  AppRegistry.setWrapperComponentProvider(() => FontScaleProvider);

  // This listener precedes the app's, so they receive the modified dimensions.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
  Object.defineProperty(controls, 'fontScale', {
    get: () => fontScale,
    set: value => {
      fontScale = Number(value);
      window.visualViewport.dispatchEvent(new Event('resize'));
    },
  });
}
