import fs from 'node:fs';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import Svg, { Circle, Ellipse, Path, Rect, Text } from 'react-native-svg';
import * as sprites from './sprites';

const exportedNames = fs
  .readdirSync(path.join(__dirname, 'sprites'))
  .filter(fileName => fileName !== 'index.js')
  .flatMap(fileName => Object.keys(require(`./sprites/${fileName}`)));

test('no two sprite files export the same name', () => {
  const duplicateNames = exportedNames.filter(
    (name, index) => exportedNames.indexOf(name) !== index,
  );

  expect(duplicateNames).toEqual([]);
});

test('the index exports the sprites of every file', () => {
  expect(exportedNames.filter(name => !sprites[name])).toEqual([]);
});

test('every sprite draws a shape with its default props', () => {
  const blankNames = Object.keys(sprites).filter(name => {
    const Sprite = sprites[name];
    render(
      <Svg>
        <Sprite />
      </Svg>,
    );
    return [Path, Rect, Circle, Ellipse, Text].every(
      type => screen.UNSAFE_queryAllByType(type).length === 0,
    );
  });

  expect(blankNames).toEqual([]);
});
