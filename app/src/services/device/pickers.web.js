import { newObjectUrl } from './temporaryFiles.web';

const PHOTO_TYPES = ['image/jpeg', 'image/png'];

function choose(types, capture) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: types.join(','), hidden: true });
    if (capture) input.setAttribute('capture', capture);
    const finish = () => {
      const [file] = input.files;
      input.remove();
      resolve(file ? { name: file.name, size: file.size, type: file.type, formValue: file, ...newObjectUrl(file) } : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the page.
    document.body.append(input);
    input.click();
  });
}

export const pickFile = ({ types }) => choose(types);
export const pickPhoto = () => choose(PHOTO_TYPES);
export const takePhoto = () => choose(PHOTO_TYPES, 'environment');
