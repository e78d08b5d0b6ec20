/** Goes back after an asynchronous action, unless a second tap or Back has closed the screen meanwhile. */
export function closeScreen(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
