/** The stand-in records system: publishes the demo data, then acts for its clinics. */
import type {Locale} from '../../src/api/generated';
import {publishSampleArticles} from '../articles/publishSampleArticles';
import {waitForPort} from '../stack/network';
import {
  DEVELOPMENT_PORTS as ports,
  type ServerSettings,
} from '../stack/settings';
import {answerMessages} from './answerMessages';
import {confirmRequestsPeriodically} from './confirmRequests';
import {DEMO_CLINICS} from './demo/clinics';
import {publishDemoCoupons} from './demo/coupons';
import {
  createDemoPatient,
  DEMO_LOGIN,
  seedTreatmentHistory,
} from './demo/patient';
import {publishDemoClinic, type DemoEnvironment} from './demo/publishClinic';

async function main(): Promise<void> {
  const [dataDirectory, language] = process.argv.slice(2) as [string, Locale];
  const environment: DemoEnvironment = {
    settings: process.env as ServerSettings,
    dataDirectory,
    language,
  };

  await waitForPort(ports.api);
  const clinics = await Promise.all(
    DEMO_CLINICS.map(clinic => publishDemoClinic(environment, clinic)),
  );
  await publishDemoCoupons(clinics, language);
  await publishSampleArticles(environment.settings);

  const [linkedClinic] = clinics;
  const newPatient = await createDemoPatient(environment);
  if (newPatient && linkedClinic) {
    await seedTreatmentHistory(environment, linkedClinic, newPatient.user);
  }

  for (const clinic of clinics) {
    confirmRequestsPeriodically(clinic);
    answerMessages(clinic, language);
  }

  console.log(`Haribiyori is ready.
  Preview     http://localhost:${ports.preview}
  API         http://localhost:${ports.api}
  Mail inbox  http://localhost:${ports.inbox}
  Metro       http://localhost:${ports.metro}
  Test login  ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);
}

main();
