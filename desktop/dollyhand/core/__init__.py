"""Commands, takes and the stream, for any 3D package that fills in `package.py`. Nothing here imports bpy."""
