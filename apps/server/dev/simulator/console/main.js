import {
  renderCalls,
  renderContracts,
  renderDoorCommands,
  renderEquipment,
  renderOperatorModes,
  renderSmsMessages,
  showToast,
} from './views.js';

const POLL_INTERVAL_MS = 1000;

let selectedContractNo;

async function fetchJson(url, options) {
  const response = await fetch(url, options);
  const body = response.status === 204 ? {} : await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body;
}

async function renderConsole() {
  const [allContracts, calls, messages, commands, modes] = await Promise.all(
    ['contracts', 'calls', 'sms', 'door-commands', 'operator-modes'].map((path) =>
      fetchJson(`/control/${path}`),
    ),
  );
  const contracts = allContracts.filter(({ isTerminated }) => !isTerminated);
  const contract =
    contracts.find(({ contractNo }) => contractNo === selectedContractNo) ?? contracts[0];
  selectedContractNo = contract?.contractNo;
  const contractCalls = calls.filter(({ contractNo }) => contractNo === selectedContractNo);
  renderContracts(contracts, contract);
  renderCalls(contractCalls, sendAction);
  renderSmsMessages(messages);
  renderDoorCommands(commands);
  renderOperatorModes(modes, sendAction);
  if (contract) {
    renderEquipment(
      await fetchJson(`/control/contracts/${selectedContractNo}/equipment`),
      sendAction,
    );
  }
}

function refreshConsole() {
  renderConsole().catch(() => showToast('The simulator is not responding', 'danger'));
}

async function sendAction(url, fields) {
  try {
    const body = JSON.stringify({ contractNo: selectedContractNo, ...fields });
    const result = await fetchJson(url, { method: 'POST', body });
    selectedContractNo = result.contractNo ?? selectedContractNo;
    if (result.opened === false) {
      showToast('Stayed closed', 'danger');
    } else {
      showToast(result.opened ? 'Opened' : 'Done', 'success');
    }
  } catch (error) {
    showToast(error.message, 'danger');
  }
  refreshConsole();
}

document.addEventListener('submit', (event) => {
  event.preventDefault();
  const { target: form, submitter } = event;
  if (form.dataset.confirm && !confirm(form.dataset.confirm)) {
    return;
  }
  const fields = Object.fromEntries(new FormData(form, submitter));
  if (form.id === 'equipment-form') {
    fields.cameras = { extra: fields.remove ? null : fields.cameraName };
  }
  sendAction(submitter.getAttribute('formaction') ?? form.action, fields);
});

document.querySelector('#contract').addEventListener('change', (event) => {
  selectedContractNo = event.target.value;
  refreshConsole();
});

refreshConsole();
setInterval(refreshConsole, POLL_INTERVAL_MS);
