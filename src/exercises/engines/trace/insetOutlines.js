/** In stage units. Each outline runs counterclockwise from the top, like the round letters. */
export const insetOutlines = {
  ellipse:
    'M160 50C116 50 80 117 80 200S116 350 160 350S240 283 240 200S204 50 160 50',
  curvedTriangle:
    'M160 72C91 112 49 185 49 264C118 304 202 304 271 264C271 185 229 112 160 72',
  quatrefoil:
    'M160 120A60 60 0 1 0 80 200A60 60 0 1 0 160 280A60 60 0 1 0 240 200A60 60 0 1 0 160 120',
};
