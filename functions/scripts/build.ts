import { buildSync } from 'esbuild';
import { bundleOptions } from './bundle';
import { buildData } from './data';

buildSync(bundleOptions('functions/src/index.ts', 'functions'));
void buildData('functions/lib');
