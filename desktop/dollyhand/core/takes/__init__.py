"""Recording, keeping and editing takes."""
