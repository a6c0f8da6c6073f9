// The Podfile and settings.gradle run this, so no phone build can miss it.
import { applyPatches } from './native/patches.js';

console.log(applyPatches());
