"""The helper process (socket, pairing, JPEG) and the means to run it. Nothing here imports bpy."""
