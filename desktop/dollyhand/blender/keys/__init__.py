"""Takes as F-curve keys, and their storage in the .blend file."""
