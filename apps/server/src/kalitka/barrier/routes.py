from flask import Blueprint

blueprint = Blueprint("barrier", __name__)
