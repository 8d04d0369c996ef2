"""The contract between the server and an operator backend, and its HTTP client."""
