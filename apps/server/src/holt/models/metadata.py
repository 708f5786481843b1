import importlib
import pkgutil

from sqlalchemy import MetaData

from holt import models
from holt.models.base import Base


def load_metadata() -> MetaData:
    """Imports every model module, so that the metadata holds every table."""
    for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
        importlib.import_module(module.name)
    return Base.metadata
