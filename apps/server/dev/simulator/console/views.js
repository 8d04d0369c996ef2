const OPERATOR_MODES = ['normal', 'down', 'hanging', 'garbage'];
const VISIBLE_COMMAND_COUNT = 50;
const TOAST_DURATION_MS = 3000;

const renderedKeys = new WeakMap();
let toastTimer;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createRow(title, detail, ...trailingElements) {
  const detailElement = createElement('p', { className: 'detail' }, detail);
  return createElement(
    'li',
    {},
    createElement('div', {}, title, detailElement),
    ...trailingElements,
  );
}

function formatTime(instant) {
  return new Date(instant).toLocaleTimeString();
}

/** Skips unchanged `items`, so that polling keeps the focus and the text selection. */
function renderItems(selector, items, createItem) {
  const container = document.querySelector(selector);
  const key = JSON.stringify(items);
  if (renderedKeys.get(container) !== key) {
    renderedKeys.set(container, key);
    container.replaceChildren(...items.map(createItem));
  }
}

export function showToast(text, className) {
  const toast = document.querySelector('#toast');
  Object.assign(toast, { textContent: text, className, hidden: false });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => {
    toast.hidden = true;
  }, TOAST_DURATION_MS);
}

export function renderContracts(contracts, selectedContract) {
  renderItems(
    '#contract',
    contracts,
    ({ contractNo, operator, addresses: [address] }) =>
      new Option(`${address.street}, flat ${address.flat} · ${operator} ${contractNo}`, contractNo),
  );
  document.querySelector('#contract').value = selectedContract?.contractNo;
  for (const card of document.querySelectorAll('.needs-contract')) {
    card.disabled = !selectedContract;
  }
  const loginFields = [
    ['Number', selectedContract?.contractNo],
    ['Password', selectedContract?.password],
    ['Phone for link codes', selectedContract?.phone],
  ];
  renderItems('#login', loginFields, ([name, value = '']) =>
    createRow(name, '', createElement('span', { className: 'value' }, value)),
  );
}

export function renderEquipment(equipment, sendAction) {
  const doors = Object.entries(equipment.doors);
  const cameras = Object.entries(equipment.cameras);
  const createOption = ([key, device]) => new Option(device.name, key);
  const createToggle = (deviceType, [key, device]) => {
    const checkbox = createElement('input', {
      type: 'checkbox',
      checked: device.online,
      onchange: () =>
        sendAction(`/control/${deviceType}-statuses`, {
          [deviceType]: key,
          online: checkbox.checked,
        }),
    });
    return createElement('label', { className: 'checkbox' }, checkbox, device.name);
  };
  const panels = doors.filter(([, door]) => !door.isBarrier);
  renderItems('[data-options=panels]', panels, createOption);
  renderItems('[data-options=cameras]', cameras, createOption);
  renderItems('#doors', doors, (entry) => createToggle('door', entry));
  renderItems('#cameras', cameras, (entry) => createToggle('camera', entry));
}

export function renderCalls(calls, sendAction) {
  const summaries = calls.map(({ callId, mediaSessions }) => ({
    callId,
    isTalking: mediaSessions.some(({ kind }) => kind === 'audio'),
    viewerCount: mediaSessions.filter(({ kind }) => kind === 'video').length,
  }));
  renderItems('#calls', summaries, ({ callId, isTalking, viewerCount }) => {
    const createEndButton = (text, reason) =>
      createElement(
        'button',
        { onclick: () => sendAction(`/control/calls/${callId}/end`, { reason }) },
        text,
      );
    return createRow(
      isTalking ? 'Talking' : 'Ringing',
      `Phones watching: ${viewerCount}`,
      createEndButton('Lift the handset', 'answered_on_handset'),
      createEndButton('Hang up', 'hung_up'),
    );
  });
}

export function renderSmsMessages(messages) {
  renderItems('#sms', messages, ({ phone, text, sentAt }) => {
    const code = createElement('span', { className: 'value' }, text.match(/\b\d{6}\b/)?.[0] ?? '');
    return createRow(text, `${phone} · ${formatTime(sentAt)}`, code);
  });
}

export function renderDoorCommands(commands) {
  const recentCommands = commands.slice(-VISIBLE_COMMAND_COUNT).reverse();
  renderItems('#commands', recentCommands, ({ doorName, operator, receivedAt, result }) => {
    const className = `pill ${result === 'opened' ? 'success' : 'danger'}`;
    const detail = `${operator} · ${formatTime(receivedAt)}`;
    return createRow(doorName, detail, createElement('span', { className }, result));
  });
}

export function renderOperatorModes(modes, sendAction) {
  renderItems('#modes', Object.entries(modes), ([operator, currentMode]) => {
    const select = createElement(
      'select',
      { onchange: () => sendAction('/control/operator-modes', { operator, mode: select.value }) },
      ...OPERATOR_MODES.map((mode) => new Option(mode, mode, false, mode === currentMode)),
    );
    return createElement('label', {}, `${operator} API`, select);
  });
}
