"""The off-screen picture."""
