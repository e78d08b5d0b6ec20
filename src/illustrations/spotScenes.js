/** The scene of each `SpotIllustration` name. The origin is the center of the wall shelf. */
export const spotScenes = {
  emptyShelf: [
    { sprite: 'PottedPlant', x: -50, scale: 0.72 },
    { sprite: 'DashedOutline', x: 18, y: -1, scale: 1.1 },
  ],
  finishedShelf: [
    { sprite: 'TeddyBear', x: -34, y: -16, scale: 0.85 },
    { sprite: 'Ball', x: -4, y: -22, scale: 0.85, color: 'blue' },
    { sprite: 'Basket', x: -22, scale: 1.05 },
    { sprite: 'CheckBadge', x: 42, scale: 1.15 },
  ],
  gather: [
    {
      sprite: 'Spoon',
      x: -34,
      y: -14,
      scale: 0.85,
      rotation: -14,
      color: 'walnut',
    },
    { sprite: 'Ball', x: -16, y: -22, scale: 0.8 },
    { sprite: 'HandledBasket', x: -26 },
    { sprite: 'Checklist', x: 40, scale: 0.95 },
  ],
  emptyJournal: [
    { sprite: 'Notebook', x: -20, scale: 1.2 },
    { sprite: 'Pencil', x: 34, y: -4, scale: 0.9, rotation: 8 },
    { sprite: 'Mug', x: 36, color: 'yellow' },
  ],
  emptyWeek: [
    { sprite: 'DeskCalendar', x: -18, scale: 1.15 },
    { sprite: 'PottedSprout', x: 48, scale: 0.85 },
  ],
  emptyGrowth: [
    { sprite: 'HeightChart', x: -28, scale: 0.9 },
    { sprite: 'PottedSprout', x: 26, scale: 1.1 },
  ],
  emptySchedule: [
    { sprite: 'WallClock', x: -26, scale: 1.35, color: 'blue' },
    { sprite: 'Backpack', x: 38, scale: 0.95, color: 'red' },
  ],
  emptyInbox: [
    { sprite: 'Mailbox' },
    { sprite: 'Sparrow', x: 8, y: -65, scale: 0.65, color: 'red' },
    { sprite: 'GrassTuft', x: -24, scale: 0.9 },
    { sprite: 'GrassTuft', x: 26, scale: 0.7 },
  ],
  noResults: [
    { sprite: 'BookStack', x: -28, scale: 1.15 },
    { sprite: 'PottedSprout', x: -30, y: -38, scale: 0.6 },
    { sprite: 'MagnifyingGlass', x: 22, scale: 1.15, rotation: 14 },
  ],
  noSuggestions: [
    { sprite: 'PottedSprout', x: -36, scale: 1.15 },
    { sprite: 'WateringCan', x: 34, scale: 1.05 },
  ],
  offline: [
    { sprite: 'UnpluggedCord', x: -22, scale: 1.4 },
    { sprite: 'Lamp', x: -32, scale: 1.15 },
    { sprite: 'Cloud', x: 30, y: -46, scale: 0.9 },
  ],
  error: [
    { sprite: 'Block', x: -34, scale: 1.3, color: 'blue' },
    { sprite: 'Block', x: -30, y: -29, scale: 1.3, color: 'yellow' },
    { sprite: 'Block', x: -4, y: -7, scale: 1.3, rotation: 30, color: 'red' },
    { sprite: 'Block', x: 48, scale: 1.1, color: 'green' },
  ],
  allSaved: [
    { sprite: 'Jar', x: -22, scale: 1.6 },
    { sprite: 'Heart', x: -34, y: -3, scale: 0.8, rotation: -10 },
    {
      sprite: 'Heart',
      x: -13,
      y: -10,
      scale: 0.8,
      rotation: 14,
      color: 'pink',
    },
    { sprite: 'Heart', x: -24, y: -32, scale: 0.75, color: 'orange' },
    { sprite: 'CheckBadge', x: 36, scale: 1.2 },
  ],
  locked: [
    { sprite: 'Padlock', x: -18, scale: 1.15 },
    { sprite: 'Key', x: 38 },
  ],
  plus: [
    { sprite: 'CubeTower', x: -44, scale: 0.8 },
    { sprite: 'GiftBox', x: 2, scale: 1.2 },
    { sprite: 'Vase', x: 46, scale: 0.75, color: 'green' },
    { sprite: 'Sparkle', x: -8, y: -66, scale: 0.9 },
    { sprite: 'Sparkle', x: 16, y: -78, scale: 0.6 },
  ],
  createFamily: [
    { sprite: 'ToyHouse', x: -16, scale: 1.1 },
    { sprite: 'PottedPlant', x: 46, scale: 0.72 },
  ],
  joinFamily: [
    { sprite: 'EnvelopeFlap', x: -14, scale: 1.1 },
    { sprite: 'Heart', x: -14, y: -28, scale: 1.25 },
    { sprite: 'Envelope', x: -14, scale: 1.1 },
    { sprite: 'PottedSprout', x: 48, scale: 0.8 },
  ],
  leftFamily: [
    { sprite: 'Door', x: -20, scale: 0.88 },
    { sprite: 'Suitcase', x: 37, scale: 0.95 },
  ],
  newChild: [
    { sprite: 'TeddyBear', x: -18, scale: 1.25 },
    { sprite: 'Bootie', x: 32, scale: 0.85, color: 'blue' },
    { sprite: 'Bootie', x: 54, scale: 0.85, color: 'blue' },
  ],
  birthday: [
    { sprite: 'BirthdayCake', x: -20, scale: 1.1 },
    { sprite: 'GiftBox', x: 46, scale: 0.95, color: 'green' },
  ],
  export: [
    { sprite: 'Notebook', x: -22, y: -20, scale: 0.85, rotation: -8 },
    { sprite: 'CardboardBox', x: -18 },
    { sprite: 'PaperPlane', x: 42, y: -46 },
  ],
  deleted: [
    { sprite: 'Broom', x: -26, scale: 0.9 },
    { sprite: 'Dustpan', x: 26 },
  ],
};
