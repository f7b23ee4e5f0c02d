import type { FileServices } from '../../src/shared/services';
import { folderOf } from './folder';
import { handover } from './handover';
import { picker } from './picker';
import { printer } from './printer';
import { temporary } from './temporary';
import { transfers } from './transfers';

export const files: FileServices = { handover, picker, printer, temporary, transfers, folderOf };
