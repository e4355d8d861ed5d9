/* global document, fetch, setInterval */
const getElement = (id) => document.getElementById(id);

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Replaces only the children whose item has changed, so that focus and selections persist. */
function renderList(container, items, renderItem) {
  items.forEach((item, index) => {
    const itemJson = JSON.stringify(item);
    const child = container.children[index];
    if (child?.itemJson === itemJson) return;
    const element = Object.assign(renderItem(item), { itemJson });
    if (child) child.replaceWith(element);
    else container.append(element);
  });
  while (container.children.length > items.length) container.lastElementChild.remove();
}

function renderMessage({ to, subject, text, image }) {
  return createElement(
    'article',
    {},
    createElement('strong', {}, `${to}: ${subject}`),
    createElement('pre', {}, text),
    image
      ? createElement('img', { src: `data:image/png;base64,${image}`, alt: 'QR code', width: 160 })
      : '',
  );
}

function renderDevice({ gateway_address, name, online, state, mode }, modes) {
  const select = createElement(
    'select',
    {
      ariaLabel: `Mode of ${gateway_address}`,
      onchange: () => sendChange('mode', { gateway_address, mode: select.value }),
    },
    ...Object.entries(modes).map(([value, label]) =>
      createElement('option', { value, selected: value === mode }, label),
    ),
  );
  const stateText = Object.entries(state)
    .map(([key, value]) => `${key}=${value}`)
    .join(' ');
  const cells = [gateway_address, name, online ? 'online' : 'offline', stateText, select];
  return createElement('tr', {}, ...cells.map((content) => createElement('td', {}, content)));
}

async function refreshPage() {
  const { now, timezone, logins, modes, messages, devices } = await (await fetch('state')).json();
  // The Swedish format is YYYY-MM-DD HH:MM:SS.
  const hotelTime = new Date(now).toLocaleString('sv', { timeZone: timezone });
  getElement('time').textContent = `${hotelTime} (${timezone})`;
  getElement('clock').time.defaultValue ||= hotelTime.slice(0, -':SS'.length);
  getElement('logins').textContent ||= logins.join('\n');
  renderList(getElement('messages'), messages, renderMessage);
  const filterText = getElement('filter').value.trim().toLowerCase();
  const rows = devices
    .map(({ gateway_address, location_name, name, online, state, mode }) => ({
      gateway_address,
      name: `${location_name}, ${name}`,
      online,
      state,
      mode,
    }))
    .filter((row) => `${row.gateway_address} ${row.name}`.toLowerCase().includes(filterText));
  renderList(getElement('devices'), rows, (row) => renderDevice(row, modes));
}

async function sendChange(path, body) {
  await fetch(path, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  await refreshPage();
}

getElement('clock').onsubmit = (event) => {
  event.preventDefault();
  const [date, time] = event.target.time.value.split('T');
  return sendChange('clock', { date, time });
};
getElement('advance').onclick = () => sendChange('clock', { minutes: 3 });
getElement('restore').onclick = () => sendChange('clock', {});
getElement('filter').oninput = refreshPage;
setInterval(refreshPage, 1000);
await refreshPage();
