import { render, screen } from '@testing-library/react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { palette } from '../theme';
import { SpriteGroup } from './SpriteGroup';
import { Block } from './sprites';

function renderSprites(...scene) {
  render(
    <Svg>
      <SpriteGroup scene={scene} />
    </Svg>,
  );
}

const getBlockFill = () => screen.UNSAFE_getByType(Rect).props.fill;

test('an unknown sprite name is skipped and the other sprites are drawn', () => {
  renderSprites({ sprite: 'NotBundled' }, { sprite: 'Block' });

  expect(screen.UNSAFE_getAllByType(Block)).toHaveLength(1);
});

test('a placement accepts a component as its sprite', () => {
  renderSprites({ sprite: Block });

  expect(screen.UNSAFE_getAllByType(Block)).toHaveLength(1);
});

test('an undefined component throws, so a stale import cannot go unnoticed', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  expect(() => renderSprites({ sprite: undefined })).toThrow(
    'Element type is invalid',
  );

  consoleError.mockRestore();
});

test('a color name selects its palette entry', () => {
  renderSprites({ sprite: 'Block', color: 'red' });

  expect(getBlockFill()).toBe(palette.red.base);
});

test.each([undefined, null, 'notInPalette'])(
  'color %s leaves the default color of the sprite',
  color => {
    renderSprites({ sprite: 'Block', color });

    expect(getBlockFill()).toBe(palette.wood.base);
  },
);

test('a card shows the text of its placement', () => {
  renderSprites({ sprite: 'LetterCard', text: 'm' });

  expect(screen.UNSAFE_getByType(Text).props.children).toBe('m');
});

test('a flipped placement mirrors only the horizontal axis', () => {
  renderSprites({ sprite: 'Block', x: 5, scale: 2, flipped: true });

  expect(screen.UNSAFE_getAllByType(G).at(-1).props.transform).toBe(
    'translate(5 0) rotate(0) scale(-2 2)',
  );
});
