"""Keeps the present framing as a new, still camera."""

import bpy

camera: bpy.types.Object = globals()["camera"]

scene = bpy.context.scene
snapshot = bpy.data.objects.new(f"Snapshot {scene.frame_current}", camera.data.copy())
snapshot.data.animation_data_clear()
snapshot.matrix_world = camera.matrix_world
scene.collection.objects.link(snapshot)
