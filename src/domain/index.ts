export { checkAfford } from './afford/checkAfford';
export { readConfirmation } from './import/readConfirmation';
export { buildSchedule } from './schedules/buildSchedule';
