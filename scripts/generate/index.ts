// Writes the files that are made from the source and the installed packages, and not committed.
import './art';
import './scenes';
