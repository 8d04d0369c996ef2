"""Video and audio of the simulated cameras and panels."""
