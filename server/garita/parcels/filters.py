from django_filters import rest_framework as filters

from garita.core.filters import SearchTextFilter
from garita.parcels.models import Parcel


class ParcelFilter(filters.FilterSet):
    q = SearchTextFilter(help_text="Matches the unit, the recipient and the tracking number.")
    status = filters.ChoiceFilter(choices=Parcel.Status.choices)
    unit_id = filters.UUIDFilter()
