import type { Call, Camera, Language } from '@kalitka/api-client';
import { createPass } from '../../access/passes';
import {
  createResident,
  expect,
  generatePhone,
  linkContract,
  type Resident,
  signInUser,
  simulator,
} from '../../support';
import { findItem } from './personas';

const GUEST_PLATE = 'М888ММ799';
const RESIDENT_PLATE = 'Н400НХ750';

const LONG_NAMES = {
  en: {
    person: 'Alexandra Konstantinovna Preobrazhenskaya',
    guest: 'Washing machine installers from the service centre',
    vehicle: 'Grandfather’s old estate car for trips to the country',
    label: 'Grandmother’s flat by the Botanical Garden',
    street: 'Akademika Konstantinova Embankment 128, building 14',
    entrance: 'Entrance 12, from the embankment side',
    gate: 'Pedestrian gate by the kindergarten',
    camera: 'Playground and sports ground behind building 14',
  },
  ru: {
    person: 'Александра Константиновна Преображенская',
    guest: 'Установщики стиральной машины из сервисного центра',
    vehicle: 'Дедушкин старый универсал для поездок на дачу',
    label: 'Бабушкина квартира у Ботанического сада',
    street: 'Набережная Академика Константинова, 128, корпус 14',
    entrance: 'Подъезд 12, со стороны набережной',
    gate: 'Пешеходная калитка у детского сада',
    camera: 'Детская и спортивная площадки за корпусом 14',
  },
};

export function createLongNameResident(language: Language): Promise<Resident> {
  const { label, street, entrance, gate, camera } = LONG_NAMES[language];
  return createResident({
    language,
    label,
    street,
    flat: '1248',
    doorNames: { entrance, gate },
    cameraNames: { playground: camera, parking: camera, lobby: camera },
  });
}

/** Creates a holder of five addresses, with a long name in every list of the first one. */
export async function createLongNameHousehold(language: Language): Promise<Resident> {
  const names = LONG_NAMES[language];
  const holder = await createLongNameResident(language);
  const { api, contract, address } = holder;
  const addressId = address.id;
  await api.patch('/me', { name: names.person });
  await api.post('/vehicles', { addressId, plate: RESIDENT_PLATE, label: names.vehicle });
  const { code } = await createPass(holder, {
    type: 'both',
    guestName: names.guest,
    plate: GUEST_PLATE,
  });
  await addActiveMember(holder, language);
  await linkContract(
    holder,
    await simulator.createContract({ language, operator: 'opB', addressCount: 4 }),
  );

  await expect
    .poll(() => simulator.enterKeypadCode(contract, code ?? ''))
    .toEqual({ opened: true });
  await simulator.sendBarrierEvent(contract, { plate: GUEST_PLATE });
  await simulator.sendBarrierEvent(contract, { plate: RESIDENT_PLATE, direction: 'out' });
  await simulator.sendBarrierEvent(contract, { plate: null, isEmergencyVehicle: true });
  await simulator.sendCameraEvent(contract, { camera: 'playground', type: 'motion' });
  return holder;
}

/** The member enrols a face and answers a call, so that their name appears in those lists. */
async function addActiveMember(holder: Resident, language: Language): Promise<void> {
  const { contract, address } = holder;
  const phone = generatePhone();
  const camera = await findItem<Camera>(holder, '/cameras');
  await holder.api.post('/family', { accountId: address.accountId, phone, cameraIds: [camera.id] });
  const member = await signInUser(phone, language);
  await member.api.patch('/me', { name: LONG_NAMES[language].person });

  const doorId = address.doors.find(({ kind }) => kind === 'entrance')?.id;
  await member.api.post('/faces', { addressId: address.id, doorId, consent: true });
  await simulator.scanFace(contract);

  await simulator.startCall(contract);
  const call = await findItem<Call>(member, '/calls');
  await member.api.post(`/calls/${call.id}/accept`);
  await member.api.post(`/calls/${call.id}/end`);
}
