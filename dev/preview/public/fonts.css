@font-face {
  font-family: 'Figtree-Regular';
  src: url('/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: 'Ionicons';
  src: url('/fonts/Ionicons.ttf');
}
