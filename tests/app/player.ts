/** Taps one of the Player's controls, bringing them back whenever they hide first. */
export async function tapControl(app, control) {
  const picture = app.button('Show controls');
  await app.page.addLocatorHandler(picture, () => picture.click());
  await (typeof control === 'string' ? app.button(control) : control).click();
  await app.page.removeLocatorHandler(picture);
}
