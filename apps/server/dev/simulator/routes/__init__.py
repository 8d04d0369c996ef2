"""HTTP routes: the operator API, and the control API that drives and inspects it."""
