"""Blender's side of `core.package`, and the add-on's interface. The only code that imports bpy."""
