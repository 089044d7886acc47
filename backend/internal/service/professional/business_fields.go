package professional

import (
	"cmp"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/catalog"
	"coachline.app/backend/internal/service/geo"
	"coachline.app/backend/internal/textsearch"
)

var phonePattern = regexp.MustCompile(`^\+?[(\p{Zs}]*(\d[\p{Zs}\p{Pd}()./]*){6,17}$`)

// applyFields validates patch and copies it to profile, except for the business name.
func (s *Service) applyFields(profile *model.ProProfile, patch api.BusinessProfilePatch) error {
	input.AssignOptional(&profile.About, input.TrimText(patch.About))
	input.AssignOptional(&profile.Lang, patch.Lang)
	input.AssignOptional(&profile.Address, input.TrimText(patch.Address))
	input.AssignOptional((*[]string)(&profile.Specializations), patch.Specializations)
	input.AssignOptional((*[]string)(&profile.Brands), patch.Brands)
	input.AssignOptional((*[]string)(&profile.Services), patch.Services)
	if len(profile.Specializations) == 0 {
		return apperror.NewFieldError("specializations", "required")
	}
	return cmp.Or(
		applyLocation(profile, patch),
		assignContact(&profile.Phone, patch.Phone, normalizePhone),
		assignContact(&profile.Email, patch.Email, input.NormalizeEmail),
		assignContact(&profile.Website, patch.Website, normalizeWebsite),
		s.indexProfile(profile),
	)
}

// indexProfile rebuilds the search terms, which include catalog labels in every language.
func (s *Service) indexProfile(profile *model.ProProfile) error {
	specializations, specializationErr := s.Catalog.ListNames(catalog.Specializations, profile.Specializations)
	services, serviceErr := s.Catalog.ListNames(catalog.Services, profile.Services)
	brands, brandErr := s.Catalog.ListNames(catalog.Brands, profile.Brands)
	texts := slices.Concat([]string{profile.BusinessName, profile.City, profile.About}, specializations, services, brands)
	profile.SearchTerms = textsearch.BuildVector(texts...) + " " + textsearch.BuildKeyVector(profile.BusinessName)
	return cmp.Or(specializationErr, serviceErr, brandErr)
}

// applyLocation uses patch.Location, or geocodes the city when it or the country changed.
func applyLocation(profile *model.ProProfile, patch api.BusinessProfilePatch) error {
	previousCity, previousCountry := profile.City, profile.Country
	input.AssignOptional(&profile.City, input.TrimText(patch.City))
	input.AssignOptional(&profile.Country, patch.Country)
	if err := input.ValidateCountry(patch.Country); err != nil {
		return err
	}
	if patch.Location != nil {
		profile.Lat, profile.Lng = patch.Location.Lat, patch.Location.Lng
		return nil
	}
	if profile.City == previousCity && profile.Country == previousCountry {
		return nil
	}
	cities, err := geo.SearchCities(profile.City, profile.Country)
	if err != nil {
		return err
	}
	city, isFound := lo.Find(cities, func(city api.City) bool { return city.Country == profile.Country })
	if !isFound {
		return apperror.NewFieldError("city", "city_not_found")
	}
	profile.Lat, profile.Lng = city.Lat, city.Lng
	return nil
}

// assignContact leaves target unchanged for a nil value, and clears it for a blank one.
func assignContact(target **string, value *string, normalize func(string) (string, error)) error {
	if value == nil {
		return nil
	}
	text := strings.TrimSpace(*value)
	if text == "" {
		*target = nil
		return nil
	}
	normalized, err := normalize(text)
	*target = &normalized
	return err
}

func normalizePhone(phone string) (string, error) {
	if !phonePattern.MatchString(phone) {
		return "", apperror.NewFieldError("phone", "invalid_phone")
	}
	return phone, nil
}

// normalizeWebsite accepts http and https URLs, and assumes https for "example.com".
func normalizeWebsite(website string) (string, error) {
	if !strings.Contains(website, "://") {
		website = "https://" + website
	}
	parsed, err := url.Parse(website)
	if err != nil || !slices.Contains([]string{"http", "https"}, parsed.Scheme) || parsed.User != nil || !strings.Contains(parsed.Host, ".") {
		return "", apperror.NewFieldError("website", "invalid_website")
	}
	return parsed.String(), nil
}
