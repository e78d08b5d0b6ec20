const form = document.querySelector('form');
const getControls = () =>
  document.querySelector('iframe').contentWindow.previewControls;

form.addEventListener('change', ({ target }) => {
  getControls()[target.name] = target.value;
});

form.addEventListener('submit', event => {
  event.preventDefault();
  getControls()[event.submitter.name]();
});

window.addEventListener('phoneevent', ({ detail }) => {
  const item = document.createElement('li');
  item.textContent = `${detail.type}: ${detail.text}`;
  document.getElementById('events').prepend(item);
});
