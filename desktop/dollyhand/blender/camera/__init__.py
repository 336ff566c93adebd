"""Blender's cameras, as the core sees them."""
