from flask import Blueprint

blueprint = Blueprint("faces", __name__)
