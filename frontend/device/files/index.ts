import type { FileServices } from '../../src/shared/services';
import { getAccountDirectory } from './accountDirectory';
import { sharing } from './sharing';
import { picker } from './picker';
import { printer } from './printer';
import { temporary } from './temporary';
import { transfers } from './transfers';

export const files: FileServices = {
  sharing,
  picker,
  printer,
  temporary,
  transfers,
  getAccountDirectory,
};
