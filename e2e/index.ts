// One process, so that the preview is built once.
import './acceptance.e2e';
import './pollTable.e2e';
