"""A package, so that pytest stops the deployment after the last of these tests."""
