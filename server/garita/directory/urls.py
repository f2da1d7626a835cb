from django.urls import path
from django.views.decorators.http import conditional_page

from garita.directory.views import DirectoryView

urlpatterns = [path("directory", conditional_page(DirectoryView.as_view()))]
