"""When to draw a picture, at what size, and at what quality."""
