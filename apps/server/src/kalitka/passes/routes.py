from flask import Blueprint

blueprint = Blueprint("passes", __name__)
